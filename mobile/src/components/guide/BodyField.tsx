import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { GuideEntryForm } from '../../hooks/useGuideEditor';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { FormField } from '../common/FormField';
import { SegmentedControl } from '../common/SegmentedControl';
import { MarkdownText } from './MarkdownText';

const MODE_OPTIONS = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
] as const;

const FORMATTING_HINT =
  'Start a line with ## for a heading, - for a list or > for a tip. Write **bold** or ' +
  '[a link](https://example.org). Links must start with https:, mailto: or tel:.';

/** The entry's Markdown, and a preview of it as riders will see it. */
export function BodyField({ form }: { form: GuideEntryForm }): ReactNode {
  const [mode, setMode] = useState<'write' | 'preview'>('write');
  const body = form.getValues('body').trim();
  const errorMessage = form.formState.errors.body?.message;
  return (
    <>
      <SegmentedControl label="Text view" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {mode === 'write' ? (
        <FormField
          control={form.control}
          name="body"
          label="Text"
          hint={FORMATTING_HINT}
          multiline
          style={styles.input}
        />
      ) : (
        <Card testID="guide-editor-preview-card">
          <FieldError message={errorMessage} />
          {body ? (
            <MarkdownText source={body} />
          ) : (
            <AppText color="textMuted">Write some text to see it here.</AppText>
          )}
        </Card>
      )}
    </>
  );
}

// The maximum keeps the caret visible above the keyboard; longer text scrolls inside the input.
const styles = StyleSheet.create({ input: { minHeight: 200, maxHeight: 240 } });
