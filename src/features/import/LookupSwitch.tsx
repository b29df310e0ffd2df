import type { ReactNode } from 'react';
import { useFormatter } from '../../services/LocaleContext';
import { useSettings } from '../../services/SettingsContext';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';

interface LookupSwitchProps {
  lookupCount: number;
  isLookupDeferred: boolean;
  onChange: (isLookupDeferred: boolean) => void;
}

/** Says how many name lookups an import causes, and offers to defer them. */
export function LookupSwitch({
  lookupCount,
  isLookupDeferred,
  onChange,
}: LookupSwitchProps): ReactNode {
  const areLookupsEnabled = useSettings().name_lookups_enabled === 1;
  const places = useFormatter().formatCount(lookupCount, 'place');
  if (lookupCount === 0) return null;

  if (!areLookupsEnabled) {
    return (
      <Section title="Place names">
        <ListRow
          title="Name lookups are off"
          subtitle={`${places} will show as coordinates until you name them or turn lookups on.`}
        />
      </Section>
    );
  }
  const footnote = isLookupDeferred
    ? `${places} will show as coordinates. Nothing is sent until you open one.`
    : `${places} will be looked up in random order. Each lookup sends one coordinate and no time.`;
  return (
    <Section title="Place names" footnote={footnote}>
      <SwitchRow title="Look up only when opened" isOn={isLookupDeferred} onChange={onChange} />
    </Section>
  );
}
