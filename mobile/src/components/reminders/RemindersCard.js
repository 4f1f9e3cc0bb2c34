export default function RemindersCard() {
  return null;
}
