export default function LeaveApprovalsCard() {
  return null;
}
