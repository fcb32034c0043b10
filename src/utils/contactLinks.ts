export interface ContactMessage {
  subject: string;
  body: string;
}

export function buildCallUrl(phone: string): string {
  return `tel:${phone}`;
}

export function buildWhatsAppUrl(
  phone: string,
  message?: ContactMessage,
): string {
  const chatUrl = `https://wa.me/${phone.replace('+', '')}`;
  return message
    ? `${chatUrl}?text=${encodeURIComponent(message.body)}`
    : chatUrl;
}

export function buildMailUrl(email: string, message?: ContactMessage): string {
  const mailUrl = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
  return message
    ? `${mailUrl}?subject=${encodeURIComponent(message.subject)}&body=${encodeURIComponent(message.body)}`
    : mailUrl;
}
