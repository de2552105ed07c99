/*
 * A phone ends an app's timers with its process. Under Jest they would outlive their test file, as
 * the offline copy's half-second throttle does, and keep the worker from exiting.
 */
const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  #timers = [];
  #hasEnded = false;

  constructor(...details) {
    super(...details);
    const apply = (startTimer, _this, args) => this.#track(startTimer(...args));
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = new Proxy(this.global[name], { apply });
    }
  }

  #track(timer) {
    if (this.#hasEnded) clearTimeout(timer);
    else this.#timers.push(timer);
    return timer;
  }

  teardown() {
    this.#hasEnded = true;
    for (const timer of this.#timers.splice(0)) clearTimeout(timer);
    return super.teardown();
  }
};
