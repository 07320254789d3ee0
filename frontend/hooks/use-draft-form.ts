import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver, type UseFormReturn } from 'react-hook-form';
import { showFailure } from '@/lib/form-errors';
import { randomId } from '@/lib/random-id';
import { forgetFormDraft, keepFormDraft, readFormDraft, type FormDraft } from '@/stores/form-drafts';

interface Options<Values extends FieldValues, Output> {
  key: string;
  resolver: Resolver<Values, unknown, Output>;
  initial: Values;
  /** Resolves to false when the student cancelled it. */
  send(output: Output, attempt: Omit<FormDraft, 'values'>): Promise<boolean>;
}

export interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** It opened with what was typed on an earlier visit. */
  resumed: boolean;
  submit(): void;
}

function draftOf<Values>(key: string, values: Values): FormDraft<Values> {
  return { clientId: randomId(), sent: false, ...readFormDraft(key), values };
}

/** A form whose every change is kept on the device until it is sent. Mount it once the drafts are restored. */
export function useDraftForm<Values extends FieldValues, Output>({
  key,
  resolver,
  initial,
  send,
}: Options<Values, Output>): DraftForm<Values, Output> {
  const [kept] = useState(() => readFormDraft<Values>(key));
  const form = useForm({ resolver, defaultValues: (kept?.values ?? initial) as DefaultValues<Values> });

  useEffect(() => {
    let last = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      // Also called when no value changed, which must not start a draft or revive a sent one.
      callback({ values }) {
        const text = JSON.stringify(values);
        if (text !== last) keepFormDraft(key, draftOf(key, values));
        last = text;
      },
    });
  }, [form, key]);

  async function sendDraft(output: Output): Promise<void> {
    const draft = draftOf(key, form.getValues());
    keepFormDraft(key, { ...draft, sent: true });
    await send(output, draft).then(
      (done) => done && forgetFormDraft(key),
      (failure: unknown) => showFailure(form, failure),
    );
  }

  return { form, resumed: kept !== undefined, submit: () => void form.handleSubmit(sendDraft)() };
}
