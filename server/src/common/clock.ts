export abstract class Clock {
  abstract getNow(): Date;
}

export class SystemClock extends Clock {
  getNow(): Date {
    return new Date();
  }
}
