// A gateway that keeps what it is given, for tests about which texts go and not about how.

/** Set `isDown` to make it refuse. `takeFor(phone)` gives the bodies since the last call. */
export function createRecordingGateway() {
  const gateway = {
    isLocal: false,
    isDown: false,
    sent: [],
    async send({ phone, body }) {
      if (gateway.isDown) throw new Error('The gateway is down');
      gateway.sent.push({ phone, body });
      return 'sent';
    },
    takeFor(wanted) {
      const taken = gateway.sent.filter(({ phone }) => phone === wanted);
      gateway.sent = gateway.sent.filter((text) => !taken.includes(text));
      return taken.map(({ body }) => body);
    },
  };
  return gateway;
}

export const codeInText = (body) => /\b\d{6}\b/.exec(body)[0];
