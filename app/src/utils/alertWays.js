// Says plainly whether each way of reaching a closed app is on.
import { formatCount, formatPhone } from '@dealer-car-buying/rules/formats';
import { TEXT_CHOICES } from '@dealer-car-buying/rules/memberTexts';

const clockHour = (hour) => `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`;

export function describeTextLimits({ quietHours, dailyCap }) {
  const night = quietHours ? `, and none from ${quietHours.map(clockHour).join(' to ')}` : '';
  return `A win is texted at any hour. New cars that fit your filter, and quotes that you lost, are gathered into at most ${formatCount(dailyCap, 'text')} a day${night}.`;
}

export function describeTexts({ available, phone, choice, stopped }) {
  if (!available) return 'Not available: this service is not set up to send texts.';
  if (!phone) return 'Off. Add your mobile to be texted what you missed.';
  if (stopped)
    return `Off: ${formatPhone(phone)} replied STOP. Text START from it to turn them on.`;
  return `On: ${TEXT_CHOICES[choice].toLowerCase()}, to ${formatPhone(phone)}.`;
}

export const describeMail = (mailConfigured, email) =>
  mailConfigured ? `On: to ${email}.` : 'Not available: this service is not set up to send email.';

export const describeStayConnected = (isOn) =>
  isOn
    ? 'On: alerts come at once. After restarting the phone, open the app once.'
    : 'Off. Turn it on for alerts at once. It uses more battery.';
