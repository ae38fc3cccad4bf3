import * as v from 'valibot';

export interface FirebaseConfig {
  apiKey: string;
  projectId: string;
  functionsRegion: string;
}

function createVariableSchema(pattern: RegExp, description: string) {
  return v.pipe(
    v.optional(v.string(), ''),
    v.trim(),
    v.nonEmpty('is not set'),
    v.regex(pattern, (issue) => `must be ${description}, received ${issue.received}`),
  );
}

const VariablesSchema = v.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: createVariableSchema(/^[\w-]+$/, 'a Firebase web API key'),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: createVariableSchema(/^[a-z][a-z\d-]+$/, 'a project id such as landau-1a2b3'),
  EXPO_PUBLIC_FUNCTIONS_REGION: createVariableSchema(/^[a-z]+-[a-z]+\d+$/, 'a region such as europe-west2'),
});

/** Throws an error that names each missing or malformed variable. */
export function parseFirebaseConfig(variables: Record<string, string | undefined>): FirebaseConfig {
  const result = v.safeParse(VariablesSchema, variables, { abortPipeEarly: true });
  if (!result.success) {
    const messages = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
    throw new Error(`Invalid configuration: ${messages.join('; ')}. See .env.example.`);
  }
  return {
    apiKey: result.output.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: result.output.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    functionsRegion: result.output.EXPO_PUBLIC_FUNCTIONS_REGION,
  };
}

export function readFirebaseConfig(): FirebaseConfig {
  // Expo inlines a variable only where it is written as a literal `process.env.NAME` expression.
  return parseFirebaseConfig({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  });
}
