export interface ReportDetailParams {
  title: string;
}
