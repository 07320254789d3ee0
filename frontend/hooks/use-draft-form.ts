import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { showFailure } from '@/lib/form-errors';
import { randomId } from '@/lib/random-id';
import { forgetFormDraft, keepFormDraft, readFormDraft, type FormDraft } from '@/stores/form-drafts';

interface Attempt<Values> extends Omit<FormDraft, 'values'> {
  /** The fields that the student changed. An edit sends only these, so it undoes nothing done on another device. */
  edited: (keyof Values)[];
  keepClientId(clientId: string): void;
}

interface Options<Values extends FieldValues, Output> {
  key: string;
  resolver: Resolver<Values, unknown, Output>;
  /** A field follows this until the student changes it: a cached record may be replaced by a newer one. */
  initial: Values;
  /** Resolves to false when the student cancelled it. */
  send(output: Output, attempt: Attempt<Values>): Promise<boolean>;
}

export interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** It opened with what was typed on an earlier visit. */
  resumed: boolean;
  submit(): void;
}

function firstTry(): Omit<FormDraft, 'values'> {
  return { clientId: randomId(), sent: false };
}

function draftOf(key: string): FormDraft {
  return readFormDraft(key) ?? { ...firstTry(), values: {} };
}

function differences(before: FieldValues, after: FieldValues): [name: string, value: unknown][] {
  return Object.entries(after).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]));
}

/** A form whose every change is kept on the device until it is sent. Mount it once the drafts are restored. */
export function useDraftForm<Values extends FieldValues, Output>({
  key,
  resolver,
  initial,
  send,
}: Options<Values, Output>): DraftForm<Values, Output> {
  const [kept] = useState(() => readFormDraft(key));
  const opening = { ...initial, ...kept?.values };
  const form = useForm({ resolver, defaultValues: opening as DefaultValues<Values> });
  const shown = useRef<FieldValues>(opening);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Also called when no value changed, which must not start a draft or revive a sent one.
        callback({ values }) {
          const edits = differences(shown.current, values);
          if (edits.length === 0) return;
          shown.current = { ...values };
          const draft = draftOf(key);
          // An earlier visit's try may have arrived. With a new title this is another record, and must not replace that one.
          const startsAnother =
            kept?.sent && kept.clientId === draft.clientId && edits.some(([name]) => name === 'title');
          keepFormDraft(key, {
            ...(startsAnother ? firstTry() : draft),
            values: { ...draft.values, ...Object.fromEntries(edits) },
          });
        },
      }),
    [form, key, kept],
  );

  const followInitial = useEffectEvent(() => {
    for (const [name, value] of differences(shown.current, { ...initial, ...readFormDraft(key)?.values })) {
      shown.current = { ...shown.current, [name]: value };
      form.setValue(name as Path<Values>, value as Values[string]);
    }
  });
  const version = JSON.stringify(initial);
  useEffect(() => followInitial(), [version]);

  async function sendDraft(output: Output): Promise<void> {
    const { values, ...attempt } = draftOf(key);
    keepFormDraft(key, { ...attempt, values, sent: true });
    const keepClientId = (clientId: string): void => keepFormDraft(key, { ...draftOf(key), clientId, sent: true });
    await send(output, { ...attempt, keepClientId, edited: Object.keys(values) }).then(
      (done) => done && forgetFormDraft(key),
      (failure: unknown) => showFailure(form, failure),
    );
  }

  return { form, resumed: kept !== undefined, submit: () => void form.handleSubmit(sendDraft)() };
}

/** The part of a request that an edit sends. */
export function onlyEdited<Body extends object>(body: Body, edited: (keyof Body)[]): Partial<Body> {
  return Object.fromEntries(edited.map((name) => [name, body[name]])) as Partial<Body>;
}
