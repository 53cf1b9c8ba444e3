/** An SmsGateway that records messages instead of sending them. */
export class FakeSmsGateway {
  messages = [];

  constructor({onMessage = () => {}} = {}) {
    this.onMessage = onMessage;
  }

  async sendSms({phone, text}) {
    this.messages.push({phone, text});
    this.onMessage({phone, text});
  }
}
