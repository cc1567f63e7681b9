// Sets up texts to a dealer's mobile in two steps, the number and then its code, and changes them later.
import { formatPhone } from '@dealer-car-buying/rules/formats';
import { CODE_FIELD, MOBILE_FIELD, TEXT_CHOICES } from '@dealer-car-buying/rules/memberTexts';
import { STATE_CODES, STATES } from '@dealer-car-buying/rules/states';
import { useState } from 'react';
import { Text } from 'react-native';
import { TEXT } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../services/toast';
import { describeTextLimits } from '../../utils/alertWays';
import { checkWith } from '../../utils/forms';
import Button from '../controls/Button';
import ChipRow from '../controls/ChipRow';
import Field from '../forms/Field';
import FormSheet from '../forms/FormSheet';
import SelectField from '../forms/SelectField';
import TextField from '../forms/TextField';
import Row from '../layout/Row';

const CHOICES = Object.entries(TEXT_CHOICES).map(([value, label]) => ({ value, label }));
const STATE_OPTIONS = STATE_CODES.map((value) => ({ value, label: STATES[value].name }));

const checkPhone = checkWith({ phone: MOBILE_FIELD });
const checkCode = checkWith({ code: CODE_FIELD });

function Choices({ form, texts }) {
  const state = form.field('state');
  return (
    <>
      <Field label="Text me" hint={describeTextLimits(texts)}>
        <ChipRow wrap label="Text me" options={CHOICES} {...form.field('choice')} />
      </Field>
      {texts.quietHours && (
        <SelectField
          label="Your state, for the time of night"
          options={STATE_OPTIONS}
          {...state}
          onChange={(picked) => picked && state.onChange(picked)}
        />
      )}
    </>
  );
}

export default function TextsSheet({ texts, sendCode, confirm, choose, remove, onClose }) {
  const form = useForm({ phone: '', code: '', choice: texts.choice ?? 'cars', state: texts.state });
  const [step, setStep] = useState(texts.pendingPhone ? 'code' : texts.phone ? 'choices' : 'phone');
  const { phone, code, choice, state } = form.values;

  const sentTo = texts.pendingPhone ?? phone;
  // Retry repeats the button that failed, which may not be the main one.
  const [lastPressed, setLastPressed] = useState('main');

  const finishing = (send, check, message) => async () => {
    if (!(await form.submit(send, check))) return;
    showToast(message);
    onClose();
  };

  async function sendCodeTo(number, check) {
    if (!(await form.submit(() => sendCode(number), check))) return;
    // The code is on its way, so closing now loses nothing: the sheet opens again at this step.
    form.reset({ ...form.values, code: '' });
    if (step === 'code') showToast('A new code is on its way');
    setStep('code');
  }

  const [submitTitle, main] = {
    phone: ['Text me a code', () => sendCodeTo(phone, checkPhone)],
    code: [
      'Turn on texts',
      finishing(() => confirm({ code, choice, state }), checkCode, 'Texts are on'),
    ],
    choices: ['Save', finishing(() => choose({ choice, state }), null, 'Saved')],
  }[step];
  const actions = {
    main,
    sendAgain: () => sendCodeTo(sentTo),
    turnOff: finishing(remove, null, 'Texts are off'),
  };
  const pressing = (name) => () => {
    setLastPressed(name);
    actions[name]();
  };
  const onSubmit = pressing('main');
  const lesser = { compact: true, variant: 'secondary', disabled: form.busy, guardKey: step };

  return (
    <FormSheet
      title="Texts"
      {...{ form, submitTitle, onSubmit, onClose }}
      onRetry={pressing(lastPressed)}
    >
      {step === 'phone' && (
        <TextField
          autoFocus
          kind="phone"
          label="Your mobile"
          hint="It is texted only about what the app has not shown you. Reply STOP at any time."
          autoComplete="tel"
          onSubmitEditing={onSubmit}
          {...form.field('phone')}
        />
      )}
      {step === 'code' && (
        <TextField
          autoFocus
          kind="number"
          label="Code"
          hint={`Texted to ${formatPhone(sentTo)}`}
          autoComplete="one-time-code"
          onSubmitEditing={onSubmit}
          {...form.field('code')}
          error={form.errors.code ?? form.errors.phone}
        />
      )}
      {step === 'choices' && <Text style={TEXT.value}>To {formatPhone(texts.phone ?? '')}</Text>}
      {step !== 'phone' && (
        <>
          <Row>
            {step === 'code' && (
              <Button {...lesser} title="Send again" onPress={pressing('sendAgain')} />
            )}
            <Button {...lesser} title="Change number" onPress={() => setStep('phone')} />
            {texts.phone ? (
              <Button {...lesser} title="Turn off" onPress={pressing('turnOff')} />
            ) : null}
          </Row>
          <Choices form={form} texts={texts} />
        </>
      )}
    </FormSheet>
  );
}
