// Texts to a dealer's own mobile.
import { choiceField } from '@dealer-car-buying/rules/fields';
import { CODE_FIELD, MOBILE_FIELD, TEXT_CHOICES } from '@dealer-car-buying/rules/memberTexts';
import { STATE_CODES, findState } from '@dealer-car-buying/rules/states';
import { z } from 'zod';
import * as texts from '../controllers/memberTextController.js';
import { MOBILE_MESSAGE, toMobile } from '../utils/phones.js';
import { fromField } from '../utils/schemas.js';
import { routesWith } from './mountRoutes.js';

const choices = {
  choice: z.enum(Object.keys(TEXT_CHOICES)).optional(),
  state: fromField({ ...choiceField('State', STATE_CODES, findState), required: true }).optional(),
};

export const memberTextRoutes = routesWith({ access: 'quote' }, [
  {
    method: 'get',
    path: '/me/texts',
    summary: "The member's mobile, and what is texted to it",
    handler: texts.show,
  },
  {
    method: 'post',
    path: '/me/texts/code',
    summary: 'Text a code to a mobile',
    body: z.object({
      phone: fromField(MOBILE_FIELD).transform(toMobile).refine(Boolean, MOBILE_MESSAGE),
    }),
    handler: texts.sendCode,
  },
  {
    method: 'post',
    path: '/me/texts/confirm',
    summary: 'Confirm that mobile by its code, which starts the texts',
    body: z.object({ code: fromField(CODE_FIELD), ...choices }),
    handler: texts.confirm,
  },
  {
    method: 'patch',
    path: '/me/texts',
    summary: 'Choose what is texted, and the state whose quiet hours apply',
    body: z.object(choices),
    handler: texts.choose,
  },
  {
    method: 'delete',
    path: '/me/texts',
    summary: 'Forget the mobile, which ends the texts',
    handler: texts.remove,
  },
]);
