// Settles a text that failed, or that may not have gone.
import { shownStatus } from '@dealer-car-buying/rules/textDelivery';
import { confirmText, sendTextAgain } from '../services/sellers/outcomes.js';

const settling =
  (useCase) =>
  async (context, { params }) => {
    const text = await useCase(context, params.id);
    return { id: text.id, status: shownStatus(text) };
  };

export const sendAgain = settling(sendTextAgain);

export const confirm = settling(confirmText);
