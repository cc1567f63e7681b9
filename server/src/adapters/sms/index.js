// Picks the SMS gateway. Each has `receivesPictures` and `send({ id, phone, body }, publicUrl)`,
// which resolves to 'sent' or 'failed', and throws if the text should be tried again.
import { createAndroidGateway } from './androidGateway.js';
import { createKannelGateway } from './kannelGateway.js';

const GATEWAYS = {
  local: () => ({ isLocal: true, receivesPictures: true, send: async () => 'sent' }),
  kannel: createKannelGateway,
  android: createAndroidGateway,
};

export const createSmsGateway = (settings) => GATEWAYS[settings.SMS_GATEWAY](settings);
