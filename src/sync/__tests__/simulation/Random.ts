const MODULUS = 2_147_483_647;

/** The Park-Miller generator, so that a seed repeats a run. */
export class Random {
  constructor(seed) {
    this.state = ((seed * 2_654_435_761) % (MODULUS - 1)) + 1;
  }

  nextFraction() {
    this.state = (this.state * 48_271) % MODULUS;
    return this.state / MODULUS;
  }

  nextInteger(exclusiveMax) {
    return Math.floor(this.nextFraction() * exclusiveMax);
  }

  nextBoolean(probability) {
    return this.nextFraction() < probability;
  }

  pickElement(elements) {
    return elements[this.nextInteger(elements.length)];
  }
}
