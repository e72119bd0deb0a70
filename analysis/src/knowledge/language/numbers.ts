/** Each word to its rank in the list, counted from 1. */
function ranked(list: string): Map<string, number> {
  return new Map(
    list.split(',').flatMap((words, index) =>
      words
        .trim()
        .split(' ')
        .map(word => [word, index + 1] as const)
    )
  );
}

export const MONTHS = ranked(`
  janvier janv january jan enero, fevrier fev february feb febrero, mars march marzo, avril avr april abril, mai may mayo, juin june junio,
  juillet juil july julio, aout august aug agosto, septembre sept september septiembre, octobre oct october octubre,
  novembre nov november noviembre, decembre dec december diciembre`);

export const SMALL_NUMBERS = ranked(
  'un une a one, deux two, trois three, quatre four, cinq five, six, sept seven, huit eight, neuf nine, dix ten'
);

export const ORDINALS = ranked(`
  premier premiere premiers first, deuxieme deuxiemes second seconde seconds, troisieme troisiemes third, quatrieme quatriemes fourth,
  cinquieme fifth, sixieme sixth`);
