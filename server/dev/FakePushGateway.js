/** A PushGateway that records tokens and messages in memory, for tests. */
export class FakePushGateway {
  tokens = [];
  messages = [];

  async register(token) {
    this.tokens.push(token);
  }

  async send(profileId, title, body) {
    this.messages.push({profileId, title, body});
  }
}
