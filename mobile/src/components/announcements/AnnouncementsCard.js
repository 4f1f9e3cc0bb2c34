export default function AnnouncementsCard() {
  return null;
}
