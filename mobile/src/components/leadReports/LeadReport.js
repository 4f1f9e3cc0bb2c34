export default function LeadReport() {
  return null;
}
