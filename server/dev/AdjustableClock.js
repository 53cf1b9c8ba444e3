import {addTime} from '../src/lib/wibTime.js';

/** A clock that can be set and advanced. It runs on from there, unless it is frozen. */
export class AdjustableClock {
  #offsetMs = 0;
  #getBaseTimeMs;

  constructor({isFrozen = false} = {}) {
    this.#getBaseTimeMs = isFrozen ? () => 0 : () => Date.now();
  }

  getCurrentTime() {
    return new Date(this.#getBaseTimeMs() + this.#offsetMs);
  }

  setTime(time) {
    this.#offsetMs = new Date(time) - this.#getBaseTimeMs();
  }

  advanceTime(amount, unit) {
    this.setTime(addTime(this.getCurrentTime(), amount, unit));
  }
}
