// In "+44 (0)20 …", the bracketed zero is dialled only without the country code.
const dialled = (phone) => phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');

/** The addresses that open the phone's own apps, for each way that a lead can be reached. */
export const contactLinks = ({ phone, email }) => ({
  ...(phone && { call: `tel:${dialled(phone)}`, text: `sms:${dialled(phone)}` }),
  ...(email && { email: `mailto:${email.split('@').map(encodeURIComponent).join('@')}` }),
});
