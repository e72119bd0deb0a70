import type { ReactNode } from 'react';
import { Card } from '../components/Card';
import { Divided } from '../components/Divider';
import { LoadingState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useAdDetail } from '../hooks/useAdDetail';
import { useFormat } from '../hooks/useFormat';
import type { ScreenProps } from '../navigation/types';
import { VersionRow } from './versions/VersionRow';

export function VersionsScreen({ route, navigation }: ScreenProps<'Versions'>): ReactNode {
  const format = useFormat();
  const { adId } = route.params;
  const { value: detail, error, reload } = useAdDetail(adId);
  if (!detail) return <LoadingState error={error} onRetry={reload} />;
  return (
    <Screen>
      <Text variant="label" tone="neutral" numberOfLines={2}>
        {format.adTitle(detail.ad)}
      </Text>
      <Card list>
        <Divided>
          {detail.versions.map((version, index) => (
            <VersionRow
              key={version.id}
              version={version}
              isCurrent={index === 0}
              onPress={() => navigation.navigate('Version', { adId, reportId: version.id })}
            />
          ))}
        </Divided>
      </Card>
    </Screen>
  );
}
