// SCAFFOLD
export interface PurchaseGate {}
