import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_RADIUS, createStylesHook } from '../theme';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  caption?: string | false;
  accessory?: ReactNode;
}

export function SectionHeader({ title, caption, accessory }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="label" color="secondaryText" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {caption && (
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      )}
    </View>
  );
}

export function SectionFooter({ children }: PropsWithChildren) {
  return (
    <Text variant="footnote" color="secondaryText" style={useStyles().footer}>
      {children}
    </Text>
  );
}

type SectionProps = PropsWithChildren<{ title?: string; accessory?: ReactNode; footer?: string }>;

export function Section({ title, accessory, footer, children }: SectionProps) {
  return (
    <View>
      {title && <SectionHeader title={title} accessory={accessory} />}
      {children}
      {footer && <SectionFooter>{footer}</SectionFooter>}
    </View>
  );
}

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padding, style]} {...props} />;
}

export function Separator() {
  const styles = useStyles();
  return (
    <View style={styles.separatorBackground}>
      <View style={styles.separator} />
    </View>
  );
}

/** A card of rows with a separator between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <View style={useStyles().surface}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export interface ListPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of the card that a virtualized list forms. */
export function ListCell({ isFirst, isLast, children }: PropsWithChildren<ListPosition>) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: 2, paddingHorizontal: 4, paddingBottom: 8 },
  // At the accessibility text sizes, the accessory wraps under the title.
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  title: { flexGrow: 1, flexShrink: 1 },
  footer: { paddingHorizontal: 4, paddingTop: 8 },
  surface: {
    backgroundColor: colors.card,
    borderRadius: CARD_RADIUS,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  padding: { padding: 16, gap: 10 },
  separatorBackground: { backgroundColor: colors.card, paddingLeft: 16 },
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
}));
