import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import type { LogDay } from '../../core/log/loadLogDay';
import { useFormatter } from '../../services/LocaleContext';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** The totals of an earlier day, which lead to its route. */
export function PastDayCard({ logDay: { route, entries } }: { logDay: LogDay }): ReactNode {
  const { formatCount, formatDistance } = useFormatter();
  const totals = [
    route.stops.length > 0 && formatCount(route.stops.length, 'stop'),
    route.distanceMeters > 0 && formatDistance(route.distanceMeters),
    entries.length > 0 && formatCount(entries.length, 'entry', 'entries'),
  ];
  return (
    <Card>
      <ListRow
        icon={Route}
        tone="route"
        isEmphasized
        title={totals.filter(Boolean).join(' · ')}
        subtitle="See this day on the map"
        onPress={() => router.navigate(`/routes?day=${route.day}`)}
      />
    </Card>
  );
}
