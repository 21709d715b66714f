import { tokenInCode, visitIdOnBadge } from '@anteroom/contract';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { SearchBox } from '../../../components/inputs';
import { useCodeHandOver } from '../../../hooks/desk';

interface DeskSearchProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  matches: number;
  /** Takes the focus at first, and again for each next visitor. */
  holdsFocus?: boolean;
}

/** A list's search, which empties itself once all whom it found are dealt with. */
export function DeskSearch({
  label,
  text,
  onChangeText,
  matches,
  holdsFocus,
}: DeskSearchProps) {
  const handOver = useCodeHandOver();
  const input = useRef<TextInput>(null);
  const textThatMatched = useRef('');

  useEffect(() => {
    if (matches === 0 && text !== '' && text === textThatMatched.current) {
      onChangeText('');
      if (holdsFocus) input.current?.focus();
    }
    textThatMatched.current = matches > 0 ? text : '';
  }, [holdsFocus, matches, onChangeText, text]);

  function catchCode(typed: string) {
    if (tokenInCode(typed) || visitIdOnBadge(typed)) {
      onChangeText('');
      handOver(typed);
    }
  }

  return (
    <SearchBox
      ref={input}
      label={label}
      value={text}
      autoFocus={holdsFocus}
      blurOnSubmit={!holdsFocus}
      onChangeText={onChangeText}
      onSubmitEditing={({ nativeEvent }) => catchCode(nativeEvent.text.trim())}
    />
  );
}
