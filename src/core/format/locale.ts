export interface LocaleSettings {
  languageTag: string;
  uses24HourClock: boolean;
  usesMiles: boolean;
  /** 0 is Sunday, as in `Date.prototype.getUTCDay`. */
  firstWeekday: number;
}

export interface LocaleSource {
  getSettings(): LocaleSettings;
}
