export function ReportDetailScreen(): null {
  return null;
}
