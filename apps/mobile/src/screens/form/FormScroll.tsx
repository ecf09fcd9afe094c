import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { BODY_STYLE } from '../../components/Screen';
import { createRequiredContext } from '../../lib/requiredContext';
import { SPACE } from '../../theme/theme';

const [FlaggedViewsContext, useFlaggedViews] = createRequiredContext<Set<View>>('FormScroll');

/** Room under the focused field for its hint or error. */
const ABOVE_KEYBOARD = 72;

type Props = Readonly<{
  /** Each time this rises, the first flagged field is brought into view. */
  refusals: number;
  children: ReactNode;
}>;

export function FormScroll({ refusals, children }: Props): ReactNode {
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const [flaggedViews] = useState(() => new Set<View>());

  useEffect(() => {
    const container = content.current;
    if (refusals === 0 || !container || flaggedViews.size === 0) return;
    const tops = [...flaggedViews].map(
      (view) =>
        new Promise<number>((resolve) =>
          view.measureLayout(container, (_left, top) => resolve(top))
        )
    );
    void Promise.all(tops).then((all) =>
      scroll.current?.scrollTo({ y: Math.max(0, Math.min(...all) - SPACE.l) })
    );
  }, [flaggedViews, refusals]);

  return (
    <KeyboardAwareScrollView
      ref={scroll}
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <View ref={content} collapsable={false} style={BODY_STYLE}>
        <FlaggedViewsContext value={flaggedViews}>{children}</FlaggedViewsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

/** Wraps a field, so that the form can scroll to it while it is flagged. */
export function Flaggable({
  isFlagged,
  children,
}: Readonly<{ isFlagged: boolean; children: ReactNode }>): ReactNode {
  const flaggedViews = useFlaggedViews();
  const ref = useRef<View>(null);

  useEffect(() => {
    const view = ref.current;
    if (!view || !isFlagged) return;
    flaggedViews.add(view);
    return () => void flaggedViews.delete(view);
  }, [flaggedViews, isFlagged]);

  return (
    <View ref={ref} collapsable={false} style={{ gap: SPACE.s }}>
      {children}
    </View>
  );
}
