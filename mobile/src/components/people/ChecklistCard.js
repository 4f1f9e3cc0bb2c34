export default function ChecklistCard() {
  return null;
}
