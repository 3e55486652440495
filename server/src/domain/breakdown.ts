export interface LeaseAmounts {
  rentPaise: number;
  depositPaise: number;
  tokenPaise: number;
}

export interface Breakdown extends LeaseAmounts {
  /** The deposit less the token. */
  depositDuePaise: number;
  /** The first rent less the part of the token that exceeds the deposit. */
  firstRentDuePaise: number;
  /** Everything that is paid before move-in, the token included. */
  totalPaise: number;
}

/** The one source of the amounts, for the preview and for the dues. */
export function computeBreakdown({ rentPaise, depositPaise, tokenPaise }: LeaseAmounts): Breakdown {
  const depositCreditPaise = Math.min(tokenPaise, depositPaise);
  const rentCreditPaise = tokenPaise - depositCreditPaise;
  return {
    rentPaise,
    depositPaise,
    tokenPaise,
    depositDuePaise: depositPaise - depositCreditPaise,
    firstRentDuePaise: rentPaise - rentCreditPaise,
    totalPaise: depositPaise + rentPaise,
  };
}
