import { MonthlyCostsScreen } from "../../screens/MonthlyCostsScreen";

export const COST_ROUTES = { MonthlyCosts: MonthlyCostsScreen };
