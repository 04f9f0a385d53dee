import { TestDevice } from '../scenario';

const WRAPPED_SERVICES = [
  'storage',
  'secureStorage',
  'fileSystem',
  'fileTransfer',
  'photoLibrary',
  'serverTransport',
];
const SYNCHRONOUS_METHODS = [
  'getUri',
  'readFile',
  'writeFile',
  'addAsset',
  'openSocket',
];

const waitForever = () => new Promise(() => {});

/** A phone whose process can end before or after any call to a service. */
export class CrashingDevice extends TestDevice {
  constructor(device, random) {
    super(device.services, device.tripId);
    this.hardware = device.services;
    this.random = random;
    this.process = { isAlive: true };
  }

  /** False while the app is dead, starting or running a command. */
  get isIdle() {
    return this.process.isAlive && this.process.isIdle;
  }

  crashAfterCalls(callCount) {
    this.process.remainingCallCount = callCount;
  }

  killProcess() {
    this.process.isAlive = false;
    this.client.stop();
  }

  launchApp() {
    this.killProcess();
    const process = { isAlive: true, remainingCallCount: Infinity };
    this.process = process;
    this.services = { ...this.hardware };
    for (const name of WRAPPED_SERVICES) {
      this.services[name] = this.wrapService(this.hardware[name], process);
    }
    this.runCommand(async () => {
      await this.client.start();
      await this.client.trips.openTrip(this.tripId);
    });
  }

  /** A rejection is kept for the simulation to report. */
  runCommand(command) {
    const { process } = this;
    process.isIdle = false;
    command().then(
      () => (process.isIdle = true),
      error => (this.commandError = error),
    );
  }

  wrapService(service, process) {
    const passCrashPoint = async () => {
      if (this.random.nextBoolean(0.05)) {
        await new Promise(resolve =>
          setTimeout(resolve, this.random.nextInteger(200)),
        );
      }
      process.remainingCallCount -= 1;
      if (process.isAlive && process.remainingCallCount <= 0) {
        this.killProcess();
      }
      if (!process.isAlive) {
        await waitForever();
      }
    };
    return new Proxy(service, {
      get: (target, name, proxy) => {
        const member = target[name];
        if (
          typeof member !== 'function' ||
          SYNCHRONOUS_METHODS.includes(name)
        ) {
          return member;
        }
        // Binding to the proxy lets a batch end between two of its keys.
        return async (...parameters) => {
          await passCrashPoint();
          try {
            return await member.apply(proxy, parameters);
          } finally {
            await passCrashPoint();
          }
        };
      },
    });
  }
}
