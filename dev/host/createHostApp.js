import express from 'express';
import publicHolidays from '../../test/fixtures/publicHolidays.json';
import { getManifest, getMp3 } from './catalogFiles';
import { createAudioReply, createEmptyReply, createJsonReply, createOverrideReply, sendReply } from './replies';

function allowCrossOrigin(request, response, next) {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Headers': '*',
    'Access-Control-Expose-Headers': '*',
  });
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
}

async function serveManifest(_request, switches, signal) {
  return createJsonReply(JSON.stringify(await getManifest(switches.manifest, signal)));
}

async function serveAudio(request, _switches, signal) {
  const mp3 = await getMp3(`audio/${request.params.fileName}`, signal);
  return mp3 ? createAudioReply(mp3, request) : createEmptyReply(404);
}

function servePublicHolidays(request) {
  const records = publicHolidays.filter(({ date }) => date.startsWith(`${request.params.year}-`));
  return records.length > 0 ? createJsonReply(JSON.stringify(records)) : createEmptyReply(204);
}

/** Appends each request other than a preflight or POST /switches to requests. Aborting signal ends pending work. */
export function createHostApp({ switchState, requests, signal }) {
  const createHandler = (createReply) => async (request, response) => {
    requests.push({ method: request.method, path: request.originalUrl, headers: request.headers });
    const switches = switchState.consumeSwitches();
    try {
      const reply = createOverrideReply(switches) ?? (await createReply(request, switches, signal));
      await sendReply(response, reply, switches, signal);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  };

  function updateSwitches(request, response) {
    try {
      switchState.configure(request.body);
      response.sendStatus(204);
    } catch (error) {
      response.status(400).type('text').send(`${error.message}\n`);
    }
  }

  const app = express();
  app.use(allowCrossOrigin);
  // Any content type is parsed as JSON, so that `curl -d` needs no header.
  app.post('/switches', express.json({ type: () => true, limit: '20mb' }), updateSwitches);
  app.get('/catalog/manifest.json', createHandler(serveManifest));
  app.get('/catalog/audio/:fileName', createHandler(serveAudio));
  app.get('/api/v3/PublicHolidays/:year/IN', createHandler(servePublicHolidays));
  app.use(createHandler(() => createEmptyReply(404)));
  return app;
}
