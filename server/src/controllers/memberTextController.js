// A dealer's mobile. Every call answers with the mobile and its settings as they now are.
import * as memberTexts from '../services/memberTexts/index.js';

export async function show(context, { member }) {
  const { mobile, code, state } = await memberTexts.viewMobile(context, member);
  return {
    available: !context.sms.isLocal,
    phone: mobile?.phone ?? null,
    choice: mobile?.choice ?? null,
    stopped: mobile?.isStopped ?? false,
    state,
    pendingPhone: code?.phone ?? null,
    quietHours: context.settings.SMS_QUIET_HOURS,
    dailyCap: context.settings.DEALER_TEXTS_PER_DAY,
  };
}

const thenShow = (change) => async (context, input) => {
  await change(context, input.member, input.body);
  return show(context, input);
};

export const sendCode = thenShow((context, member, { phone }) =>
  memberTexts.sendCode(context, member, phone),
);
export const confirm = thenShow(memberTexts.confirmMobile);
export const choose = thenShow(memberTexts.chooseTexts);
export const remove = thenShow(memberTexts.removeMobile);
