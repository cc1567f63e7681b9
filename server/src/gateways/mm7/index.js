// MM7 (3GPP TS 23.140), by which carriers hand over picture messages. It works beside any gateway.
import { z } from 'zod';
import { limitRate } from '../../middleware/limitRate.js';
import { readLargeBody } from '../../middleware/uploads.js';
import { guard } from '../../middleware/authenticate.js';
import { receiveTextForLater } from '../../services/sellers/index.js';
import { isSameSecret } from '../../utils/signatures.js';

// A carrier's retry may be a new transaction, which still has the message's time.
const BY_MM7 = { source: 'mm7', isPictureMessage: true, mayChangeId: true };

function hasSecretAsPassword(request, secret) {
  const [, encoded = ''] = /^Basic +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const credentials = Buffer.from(encoded, 'base64').toString();
  return isSameSecret(credentials.slice(credentials.indexOf(':') + 1), secret);
}

async function receive(context, { request, response }) {
  // Loaded on first use, which keeps the MIME and XML libraries out of the server's start.
  const { readRequest } = await import('./readRequest.js');
  const { text, answer } = await readRequest(request.get('content-type'), request.body);
  if (text) await receiveTextForLater(context, { ...text, ...BY_MM7 });
  response.type('text/xml').send(answer);
}

export const mm7 = {
  settings: { SMS_MM7: z.stringbool('must be on or off').default(false) },
  routes: [
    {
      path: '/sms/mm7',
      summary: 'A picture message, as an MM7 DeliverReq. Basic auth, with the webhook secret',
      guards: [
        // Some carriers send their password only once they have been challenged.
        guard(hasSecretAsPassword, { challenge: 'Basic realm="MM7"' }),
        (context) => limitRate(context, 'texts'),
        readLargeBody,
      ],
      handler: receive,
    },
  ],
};
