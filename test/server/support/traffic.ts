import type {Phone} from '../../../dev/node/phone';
import type {Persona} from '../../../dev/personas';
import {createHttpTransport} from '../../../src/api/httpTransport';
import {METRIC_IDS} from '../../../src/models/catalogue';
import type {TimeSpan} from '../../../src/models/time';

/** About 1 km, so that a rounded coordinate is found too. */
const COORDINATE_TOLERANCE_DEG = 0.01;

export interface RecordedRequest {
  /** A method and a path, such as `GET /profile`. */
  route: string;
  /** The path, query and body. Files are decoded as Latin-1. */
  text: string;
}

async function serializeBody(body: unknown) {
  return body instanceof FormData
    ? Buffer.from(await new Response(body).arrayBuffer()).toString('latin1')
    : JSON.stringify(body);
}

/** Returns a list that grows with every later request of `phone`. */
export function recordRequests(phone: Phone, serverUrl: string) {
  const transport = createHttpTransport(serverUrl);
  const requests: RecordedRequest[] = [];
  phone.services.api.setTarget({
    async send(request) {
      const {method, path, query, body} = request;
      const parts = [path, JSON.stringify(query), await serializeBody(body)];
      requests.push({route: `${method} ${path}`, text: parts.join(' ')});
      return transport.send(request);
    },
  });
  return requests;
}

/** Every number in `text`, and every ISO date-time as milliseconds. */
function extractNumbers(text: string) {
  return [
    ...(text.match(/(?<![\w.])-?\d+(\.\d+)?(?!\w)/g) ?? []).map(Number),
    ...(text.match(/[\d-]{10}T[\d:.]+(Z|[+-][\d:]+)/g) ?? []).map(Date.parse),
  ];
}

/**
 * Returns a function that names the kinds of private data in a text. A sample is recognised by its
 * id or time, since its value alone can equal an aggregate.
 */
export async function createLeakDetector(
  phone: Phone,
  persona: Persona,
  span: TimeSpan,
) {
  const {core, services} = phone;
  const reads = await Promise.all(
    METRIC_IDS.map(metric => core.health.samples(metric, span)),
  );
  const samples = reads.flatMap(read => read.samples);
  const points = persona.workouts(span).flatMap(({id}) => persona.route(id));
  const assets = await services.photoLibrary.listAssets(span);
  const images = await Promise.all(
    assets.map(asset => services.photoLibrary.readImage(asset)),
  );

  const sampleIds = new Set(samples.flatMap(({id, entryId}) => [id, entryId]));
  const instants = new Set(samples.flatMap(({start, end}) => [start, end]));
  const photoTexts = [
    ...assets.map(({uri}) => uri),
    ...images.map(uri => uri.split(',')[1]),
  ];
  const isNear = (a: number, b: number) =>
    Math.abs(a - b) < COORDINATE_TOLERANCE_DEG;

  function findLeaks(text: string) {
    const numbers = extractNumbers(text);
    const fractions = numbers.filter(number => !Number.isInteger(number));
    const findings = {
      sampleId: text.split('"').some(part => sampleIds.has(part)),
      sampleTime: numbers.some(
        number => instants.has(number) || instants.has(number * 1000),
      ),
      routePoint: points.some(
        ({lat, lon}) =>
          fractions.some(number => isNear(number, lat)) &&
          fractions.some(number => isNear(number, lon)),
      ),
      photo: photoTexts.some(photoText => text.includes(photoText)),
    };
    return Object.keys(findings).filter(kind => findings[kind]);
  }
  return {findLeaks, samples, points, images};
}
