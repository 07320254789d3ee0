import { useLinkProps } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Linking, StyleSheet, Text as NativeText, type GestureResponderEvent } from 'react-native';
import { Text, type StyledTextProps } from '@/components/ui/text';
import type { ScreenParams } from '@/lib/screens';
import { splitText, startsRightToLeft } from '@/lib/text-parts';
import { showToast } from '@/stores/overlays';
import { colors } from '@/styles/tokens';

interface LinkProps {
  style: StyledTextProps['style'];
  children: ReactNode;
}

function WebLink({ href, ...props }: LinkProps & { href: string }): ReactElement {
  function open(event?: GestureResponderEvent): void {
    event?.preventDefault();
    Linking.openURL(href).catch(() => showToast("This link can't be opened"));
  }
  // `href` makes it a real anchor on the web.
  return <NativeText role="link" onPress={open} {...{ href }} {...props} />;
}

function HandleLink({ handle, ...props }: LinkProps & { handle: string }): ReactElement {
  return <NativeText {...useLinkProps<ScreenParams>({ screen: 'Student', params: { handle } })} {...props} />;
}

/** What a student wrote, as text, with its web links and @handles tappable. */
export function LinkedText({ text, style, ...props }: StyledTextProps & { text: string }): ReactElement {
  const linkStyle = [styles.link, !props.tone && styles.teal];
  return (
    <Text selectable {...props} style={[startsRightToLeft(text) && styles.rightToLeft, style]}>
      {splitText(text).map(({ text: written, href, handle }, index) => {
        const link = { style: linkStyle, children: written };
        if (href) return <WebLink key={index} href={href} {...link} />;
        return handle ? <HandleLink key={index} handle={handle} {...link} /> : written;
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  // No change of weight, so that a link wraps exactly as the plain text that is measured.
  link: { textDecorationLine: 'underline' },
  teal: { color: colors.outline },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
