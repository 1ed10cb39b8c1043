import type { Report, ReportSelection } from '@tidelane/domain/reports/reportProtocol';

export interface ReportSectionProps {
  report: Report;
  /** The range and the filter that produced `report`. */
  selection: ReportSelection;
}
