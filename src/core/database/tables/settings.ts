export type TrackingMode = 'lowpower' | 'detailed' | 'off';

export interface SettingsTable {
  id: 1;
  tracking_mode: TrackingMode;
  stop_minutes: number;
  plus_owned: 0 | 1;
  plus_checked_at: number | null;
  onboarded: 0 | 1;
  /** Stored because Android can end the process during a permission request. */
  onboarding_step: number;
  app_lock_enabled: 0 | 1;
  name_lookups_enabled: 0 | 1;
  name_lookup_count: number;
  last_backup_at: number | null;
  backup_reminder_dismissed_at: number | null;
  /** Time of the first stop or entry that no backup holds. Triggers set it. */
  unsaved_content_since: number | null;
}

export interface SettingsTables {
  settings: SettingsTable;
}
