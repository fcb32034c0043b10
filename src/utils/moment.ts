// Zone data for five years on each side of the package's release: 60 KB instead of 750 KB.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

// Only names are needed, and the abbreviations of moment's own locale end in a period.
moment.defineLocale('es', {
  months:
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(
      ' ',
    ),
  monthsShort: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
  weekdays: 'domingo lunes martes miércoles jueves viernes sábado'.split(' '),
  weekdaysShort: 'dom lun mar mié jue vie sáb'.split(' '),
});

export {moment};
