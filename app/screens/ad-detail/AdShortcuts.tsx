import type { Ad } from '@analyser/contract/schemas/ad';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenUrl } from '../../hooks/useDeviceActions';
import type { IconName } from '../../utils/icons';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Row gap="xs">
        <Icon name={icon} size={18} tone="info" />
        <Text variant="label" tone="info">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function AdShortcuts({ ad }: { ad: Ad }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  return (
    <Stack>
      <Divider />
      <Row wrap="tight" spread>
        <Shortcut
          icon="chat-bubble-outline"
          label={t('conversation.title')}
          onPress={() => navigation.navigate('Conversation', { adId: ad.id })}
        />
        <Shortcut icon="history" label={t('versions.title')} onPress={() => navigation.navigate('Versions', { adId: ad.id })} />
        <Shortcut icon="open-in-new" label={t('adDetail.openAd')} onPress={() => openUrl(ad.url)} />
      </Row>
    </Stack>
  );
}
