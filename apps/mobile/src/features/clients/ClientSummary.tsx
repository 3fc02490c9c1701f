import type { Client } from '@tsuyanote/shared';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MemoText } from '../../components/MemoText';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { useFormats } from '../../i18n/useFormats';
import { useAction } from '../../providers/useAction';
import { useNow } from '../../providers/useNow';
import { colors, sizes, spacing, tones } from '../../theme';

type Props = { client: Client; pendingSync: boolean };

export function ClientSummary({ client, pendingSync }: Props): ReactNode {
  const { t } = useTranslation();
  const birthday = useFormats().formatBirthday(client);
  const thisMonth = new Date(useNow()).getMonth() + 1;
  const { phone, memo } = client;
  const call = useAction(() => openURL(`tel:${phone.replace(/[^\d+]/g, '')}`));
  if (!phone && !birthday && !memo.trim() && !pendingSync) return null;

  return (
    <Panel style={styles.panel}>
      {phone !== '' && (
        <Tappable
          role="link"
          aria-label={t('client.call', { phone })}
          onPress={call.run}
        >
          <Row style={styles.line}>
            <Icon name="call-outline" />
            <AppText variant="strong" color={colors.wine}>
              {phone}
            </AppText>
          </Row>
        </Tappable>
      )}
      {call.error !== null && <Notice text={t('client.cannotCall')} />}
      {birthday !== '' && (
        <Row style={styles.line}>
          <Icon name="gift-outline" />
          <AppText style={styles.date}>{birthday}</AppText>
          {client.birthMonth === thisMonth && (
            <Tag tone={tones.amber} label={t('birthday.thisMonth')} />
          )}
        </Row>
      )}
      <MemoText text={memo} />
      {pendingSync && (
        <Row>
          <Tag
            tone={tones.amber}
            icon="cloud-upload-outline"
            label={t('sync.unsent')}
          />
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  line: {
    minHeight: sizes.touch,
    marginVertical: -3,
    flexWrap: 'wrap',
    alignContent: 'center',
  },
  date: { flexGrow: 1 },
});
