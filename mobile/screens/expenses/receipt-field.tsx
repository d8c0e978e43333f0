import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ListRow, Row, RowGroup } from '@/components';
import type { Receipt } from '@/features/expenses/claim-actions';
import { useT } from '@/i18n';
import { SPACE } from '@/theme';

import { ReceiptRow } from './receipt-row';

interface Props {
  receipt: Receipt;
  onScan: () => void;
  onRemove: () => void;
}

export function ReceiptField({ receipt, onScan, onRemove }: Props): ReactNode {
  const t = useT();
  return receipt ? (
    <RowGroup>
      <ReceiptRow receipt={receipt} />
      <Row style={styles.actions}>
        <Button
          variant="plain"
          size="small"
          icon="camera"
          label={t('expenses.receipt.replace')}
          onPress={onScan}
        />
        <Button
          variant="plain"
          size="small"
          tone="danger"
          icon="bin"
          label={t('expenses.receipt.remove')}
          onPress={onRemove}
        />
      </Row>
    </RowGroup>
  ) : (
    <RowGroup>
      <ListRow
        icon="camera"
        title={t('expenses.receipt.add')}
        detail={t('expenses.receipt.addDetail')}
        onPress={onScan}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-evenly', paddingHorizontal: SPACE.xs },
});
