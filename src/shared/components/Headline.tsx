import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Caption } from './Caption';

type Props = { title: string; subtitle: string; isCentered?: boolean };

/** The answer that a screen or card leads with, and one supporting line. */
export function Headline({ title, subtitle, isCentered }: Props): ReactElement {
  return (
    <View style={styles.headline}>
      <AppText role="heading" variant="title" isCentered={isCentered}>
        {title}
      </AppText>
      <Caption isCentered={isCentered}>{subtitle}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: 2 } });
