/** English words of four letters or more that recur in any text, whatever its subject. */
export const FILLER_WORDS = new Set(
  `about above actually after again also although another because been before
  being between both cannot could didn does doesn doing down during each even ever
  every from going gonna have having here however into itself just kind know like
  made make many maybe mean might more most much must okay once only other over
  quite really right said same shall should since some something sort still such
  than that their them then there these they thing things think this those though
  through thus under until upon very want well were what when where whether which
  while will with within without would yeah your`.split(/\s+/),
);
