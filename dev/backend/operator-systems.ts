import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { json, text } from 'node:stream/consumers';

import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import * as v from 'valibot';

import {
  DEV_HOST,
  DEV_PORTS,
  DEV_WEBHOOK_SECRET,
  OPERATOR_SYSTEMS_URL,
  PASSENGER_CHANNEL_URL,
  PUSH_URL,
} from '../config';
import type { Mail } from './mail-server';
import { createPushGateway, type DeliveredPush } from './push-gateway';
import type { RunningService } from './running-service';

const MAIL_URL = `${OPERATOR_SYSTEMS_URL}/mail`;

const HeadersSchema = v.record(v.string(), v.string());

const PassengerEventSchema = v.looseObject({
  type: v.picklist(['journey.status_changed', 'journey.location_updated', 'message.sent']),
  data: v.looseObject({ journey_id: v.string() }),
});
type PassengerEvent = v.InferOutput<typeof PassengerEventSchema>;

function describePassengerEvent({ type, data }: PassengerEvent): string {
  switch (type) {
    case 'journey.status_changed':
      return `the journey is ${data.status} (driver: ${data.driver_name ?? 'none'})`;
    case 'journey.location_updated':
      return `the car is at ${data.lat}, ${data.lng}`;
    case 'message.sent':
      return `"${data.body}"`;
  }
}

/** Starts the stand-in for the push gateway and the passenger channel. GET lists what they and `inbox` have received. */
export async function startOperatorSystems(
  inbox: readonly Mail[],
  printActivity: (line: string) => void,
): Promise<RunningService> {
  const webhook = new Webhook(DEV_WEBHOOK_SECRET);
  const pushes: DeliveredPush[] = [];
  const passengerEvents: PassengerEvent[] = [];

  const pushGateway = createPushGateway((push) => {
    pushes.push(push);
    printActivity(`Push: ${push.title}: ${push.message}`);
  });

  async function receivePassengerEvent(request: IncomingMessage): Promise<object> {
    const payload = webhook.verify(await text(request), v.parse(HeadersSchema, request.headers));
    const event = v.parse(PassengerEventSchema, payload);
    passengerEvents.push(event);
    printActivity(`To passenger ${event.data.passenger_phone}: ${describePassengerEvent(event)}`);
    return {};
  }

  /** Resolves to the response body, or to null when no route matches. */
  async function routeRequest(request: IncomingMessage): Promise<object | null> {
    const { pathname, searchParams } = new URL(request.url ?? '', OPERATOR_SYSTEMS_URL);
    const route = `${request.method} ${OPERATOR_SYSTEMS_URL}/${pathname.split('/')[1]}`;
    switch (route) {
      case `POST ${PUSH_URL}`:
        return pushGateway.handleRequest(await json(request));
      case `POST ${PASSENGER_CHANNEL_URL}`:
        return receivePassengerEvent(request);
      case `GET ${MAIL_URL}`:
        return inbox.filter((mail) => mail.to === searchParams.get('to'));
      case `GET ${PUSH_URL}`:
        return pushes.filter(({ token }) => token === searchParams.get('token'));
      case `GET ${PASSENGER_CHANNEL_URL}`:
        return passengerEvents.filter((event) => event.data.journey_id === searchParams.get('journey_id'));
      default:
        return null;
    }
  }

  const server = createServer(async (request, response) => {
    const sendJson = (statusCode: number, body: object | null) =>
      response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    try {
      const body = await routeRequest(request);
      sendJson(body === null ? 404 : 200, body);
    } catch (error) {
      console.error(`${request.method} ${OPERATOR_SYSTEMS_URL}${request.url}: ${String(error)}`);
      sendJson(error instanceof WebhookVerificationError ? 401 : 400, { error: String(error) });
    }
  });
  await once(server.listen(DEV_PORTS.operatorSystems, DEV_HOST), 'listening');

  return {
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
