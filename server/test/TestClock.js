/** A running clock that a test can move in either direction. */
export class TestClock {
  offsetMs = 0;

  now() {
    return new Date(Date.now() + this.offsetMs);
  }

  advance(milliseconds) {
    this.offsetMs += milliseconds;
  }

  set(time) {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }
}
