// On the web a call is a real link, which the browser can also copy or hand to a phone.

/** The props of a control that calls `phone`. */
export const callingProps = (phone) => ({ role: 'link', href: `tel:${phone}` });
