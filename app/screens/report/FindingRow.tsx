import type { Finding, Section } from '@analyser/contract/schemas/finding';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { IconName } from '../../utils/icons';
import { spacing, type Tone } from '../../utils/theme';
import { Evidence } from './Evidence';

interface Mark {
  name: IconName;
  tone: Tone;
}

const MARK_SIZE = 22;
const DANGER_MARK: Mark = { name: 'dangerous', tone: 'danger' };
const SECTION_MARKS: Record<Section, Mark> = {
  strengths: { name: 'check-circle-outline', tone: 'success' },
  pointsToCheck: { name: 'search', tone: 'warning' },
  risks: { name: 'warning-amber', tone: 'warning' },
  unconfirmed: { name: 'help-outline', tone: 'neutral' },
};

/** The seller's words behind a warning, which are worth seeing without a tap. */
function previewOf({ section, citations }: Finding): string | null | undefined {
  if (section !== 'risks' && section !== 'pointsToCheck') return null;
  return citations.find(citation => citation.quote && !citation.byBuyer)?.quote;
}

export function FindingRow({ finding }: { finding: Finding }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const isDanger = finding.severity === 'danger';
  const canOpen = finding.citations.length > 0 || finding.why !== null || finding.advice !== null;
  const quote = isOpen ? null : previewOf(finding);

  const summary = (
    <Row top gap="gutter" style={styles.summary}>
      <Icon size={MARK_SIZE} {...(isDanger ? DANGER_MARK : SECTION_MARKS[finding.section])} />
      <Stack fill gap="xs">
        <Text variant={isDanger ? 'strong' : 'body'} tone={isDanger ? 'danger' : undefined}>
          {finding.text}
        </Text>
        {quote && (
          <Text variant="quote" tone="neutral" numberOfLines={1}>
            {t('common.quoted', { quote })}
          </Text>
        )}
      </Stack>
      {canOpen && <Icon name={isOpen ? 'expand-less' : 'expand-more'} />}
    </Row>
  );
  if (!canOpen) return summary;
  return (
    <View>
      <Touchable
        aria-expanded={isOpen}
        aria-label={isDanger ? t('report.danger', { text: finding.text }) : finding.text}
        onPress={() => setOpen(!isOpen)}
      >
        {summary}
      </Touchable>
      {isOpen && (
        <View style={styles.evidence}>
          <Evidence finding={finding} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.gutter },
  evidence: { paddingLeft: MARK_SIZE + spacing.gutter, paddingBottom: spacing.gutter },
});
