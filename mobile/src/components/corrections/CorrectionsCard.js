export default function CorrectionsCard() {
  return null;
}
