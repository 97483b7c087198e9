import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import type { RecipientProblem } from '@/domain/recipients';
import { isolateLeftToRight, localizeDigits } from '@/utils/format-number';

import { NumberChips } from './number-chips';

/** The next ones appear as these are corrected. */
const MAX_VISIBLE_PROBLEM_COUNT = 3;
const MAX_QUOTED_LENGTH = 40;
/** Aligns with the message of the FieldError above. */
const INDENT = 26;

interface RecipientProblemsProps {
  problems: RecipientProblem[];
  onAcceptSuggestion(problem: RecipientProblem, number: string): void;
}

/** Says why each typed item is no fax number, and offers what the user may have meant. */
export function RecipientProblems({
  problems,
  onAcceptSuggestion,
}: RecipientProblemsProps): ReactNode {
  const { t, language } = useLocale();
  return problems.slice(0, MAX_VISIBLE_PROBLEM_COUNT).map((problem) => {
    const quotedText = localizeDigits(problem.text.slice(0, MAX_QUOTED_LENGTH), language);
    return (
      <View key={problem.text} aria-live="polite" style={styles.problem}>
        <Text variant="detail" color="secondInk">
          {t('compose.recipients.problem', {
            text: isolateLeftToRight(quotedText, language),
            reason: t(`compose.recipients.reasons.${problem.reason}`),
          })}
        </Text>
        <NumberChips
          kind="suggestion"
          numbers={problem.suggestions}
          onPress={(number) => onAcceptSuggestion(problem, number)}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  problem: { paddingTop: SPACE.xxs, paddingStart: INDENT },
});
