import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

/** The SDK instances of one Firebase app, as an entry point configures them. */
export interface FirebaseConnection {
  auth: Auth;
  functions: Functions;
  /** Called again after the previous instance has been terminated. */
  createFirestore(): Firestore;
}
