{% extends "pages/layout.html" %}

{% block body_class %}document{% endblock %}

{% block content %}
<p>Este aviso explica qué datos personales trata Foja, para qué los usa y cómo puedes controlarlos.</p>
<p class="caption">Última actualización: 10 de enero de 2027 · <a href="?locale=en" lang="en">English</a></p>

<h2 id="controller">Quién es responsable</h2>
<p>
  El responsable del tratamiento es
  {% if operator_name %}<strong>{{ operator_name }}</strong>, {% endif %}
  quien opera el directorio <a href="{{ directory_url }}">{{ directory_url }}</a>.
</p>
{% if operator_address %}
<p>Domicilio: {{ operator_address }}</p>
{% endif %}
<p>
  Tú decides qué datos de tus clientes y de sus asuntos registras, y respondes por ellos. Los
  guardamos por tu cuenta y solo los usamos para prestarte el servicio.
</p>

<h2 id="data">Qué datos tratamos</h2>
<ul>
  <li><strong>Identificación y contacto:</strong> nombre, correo, foto, ciudad, dirección del despacho y enlace de videollamada.</li>
  <li><strong>Profesionales:</strong> cédula profesional, semblanza, áreas de práctica, idiomas y horario.</li>
  <li><strong>Patrimoniales:</strong> tus honorarios y los pagos que registras. No tratamos datos de tarjetas.</li>
  <li><strong>De tu práctica:</strong> clientes, citas, expedientes, audiencias, plazos y reportes.</li>
  <li><strong>Técnicos:</strong> nombre y sistema de tus dispositivos, fechas de acceso y dirección IP.</li>
</ul>
<p>
  No te pedimos datos sensibles. Las notas de una cita o de un expediente pueden contenerlos, por
  ejemplo sobre salud. Tu huella o tu rostro, si los usas para desbloquear la app, no salen de tu celular.
</p>

<h2 id="purposes">Para qué los usamos</h2>
<p>Estas finalidades son necesarias para prestarte el servicio:</p>
<ul>
  <li>Verificar tu cédula, administrar tu cuenta y protegerla.</li>
  <li>Publicar en el directorio tu nombre, cédula, ciudad, honorarios y horarios libres.</li>
  <li>Agendar citas y enviar avisos y correos, a ti y a tus clientes.</li>
  <li>Guardar tus expedientes, calcular tus ingresos y atender tus reportes.</li>
</ul>
<p>
  Requieren tu consentimiento, que otorgas al capturarlos o activarlos: publicar tu foto, tu semblanza
  y la dirección de tu despacho, registrar pagos y compartir tu agenda con otro calendario. No usamos
  tus datos para publicidad.
</p>

<h2 id="sharing">Con quién los compartimos</h2>
<p>
  Tu perfil es público en el directorio. Cada cliente recibe los datos de su cita. Los moderadores ven
  tu cuenta y tus reportes, pero no tus expedientes. Solo entregamos datos a una autoridad cuando la
  ley nos obliga.
</p>

<h2 id="limits">Cómo limitar su uso o divulgación</h2>
<p>
  En la app puedes quitar tu foto, tu semblanza y tu dirección, pausar las reservaciones, desactivar el
  enlace de calendario y cerrar la sesión de cualquier dispositivo. Así también revocas tu consentimiento.
</p>

<h2 id="rights">Tus derechos ARCO</h2>
<ul>
  <li><strong>Acceso:</strong> descarga tus datos en Perfil, Seguridad y privacidad.</li>
  <li><strong>Rectificación:</strong> edita tu perfil.</li>
  <li><strong>Cancelación:</strong> pide en Perfil que eliminemos tu cuenta. Dejas de aparecer de inmediato y borramos tus datos 15 días después.</li>
  <li><strong>Oposición:</strong> dinos a qué tratamiento te opones y por qué.</li>
</ul>
<p>
  También puedes ejercerlos sin costo
  {% if privacy_email %}
  escribiendo a <a href="mailto:{{ privacy_email }}">{{ privacy_email }}</a>.
  {% else %}
  por los medios de contacto del <a href="{{ directory_url }}">directorio</a>.
  {% endif %}
  Incluye tu nombre, un medio para responderte, una identificación, el derecho que ejerces y los datos
  a los que se refiere. Respondemos en un máximo de 20 días hábiles y, si procede, lo cumplimos en los
  15 días hábiles siguientes. Si no estás conforme, puedes acudir a la Secretaría Anticorrupción y
  Buen Gobierno.
</p>

<h2 id="changes">Cambios a este aviso</h2>
<p>Publicaremos cualquier cambio en esta página, con su fecha. Puedes abrirla desde la app en todo momento.</p>
{% endblock %}
