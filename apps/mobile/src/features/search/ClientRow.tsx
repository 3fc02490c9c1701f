import {
  findLastVisit,
  type Highlights,
  type Searchable,
  type TextRun,
} from '@tsuyanote/shared';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { useFormats } from '../../i18n/useFormats';
import { useStoreValue } from '../../providers/localStore';
import { useServices } from '../../providers/services';
import { colors, radius, spacing, tones } from '../../theme';
import { PendingSyncIcon } from '../sync/PendingSyncIcon';

function renderRuns(runs: readonly TextRun[]): ReactNode {
  return runs.map(({ text, matched }, index) =>
    matched ? (
      <Text key={index} testID="matched" style={styles.matched}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

type Props = {
  client: Searchable;
  highlight: (client: Searchable) => Highlights;
  showsPhone: boolean;
  onPick: (clientId: string) => void;
};

export const ClientRow = memo(function ClientRow({
  client,
  highlight,
  showsPhone,
  onPick,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { now } = useServices();
  const formats = useFormats();
  const visitedAt = useStoreValue(({ view }) =>
    findLastVisit(view.listHistory(client.id), now()),
  );
  const pendingSync = useStoreValue(({ view }) =>
    view.isPendingSync(client.id),
  );
  const { name, reading } = highlight(client);
  const [initial] = client.name;
  const lastDigits = showsPhone
    ? client.phone.replace(/\D/g, '').slice(-4)
    : '';

  return (
    <Tappable onPress={() => onPick(client.id)} style={styles.row}>
      <View aria-hidden style={styles.circle}>
        <AppText variant="strong" color={colors.wine} allowFontScaling={false}>
          {initial}
        </AppText>
      </View>
      <View style={styles.names}>
        <AppText variant="caption" color={colors.softInk} numberOfLines={1}>
          {renderRuns(reading)}
        </AppText>
        <AppText variant="strong" numberOfLines={1}>
          {renderRuns(name)}
        </AppText>
      </View>
      {pendingSync && <PendingSyncIcon />}
      <View style={styles.details}>
        {visitedAt !== null && (
          <AppText variant="caption" color={colors.softInk}>
            {t('search.lastVisit', {
              date: formats.formatVisit(visitedAt, now()),
            })}
          </AppText>
        )}
        {lastDigits !== '' && (
          <AppText variant="caption" color={colors.softInk}>
            …{lastDigits}
          </AppText>
        )}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.rose.fill,
  },
  names: { flex: 1 },
  details: { alignItems: 'flex-end' },
  matched: {
    fontWeight: '700',
    color: colors.wine,
    backgroundColor: colors.highlight,
  },
});
