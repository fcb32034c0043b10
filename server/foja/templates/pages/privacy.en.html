{% extends "pages/layout.html" %}

{% block body_class %}document{% endblock %}

{% block content %}
<p>This notice explains which personal data Foja processes, what it is used for and how you control it.</p>
<p class="caption">Last updated: January 10, 2027 · <a href="?locale=es" lang="es">Español</a></p>

<h2 id="controller">Who is responsible</h2>
<p>
  The data controller is
  {% if operator_name %}<strong>{{ operator_name }}</strong>, {% endif %}
  the operator of the directory <a href="{{ directory_url }}">{{ directory_url }}</a>.
</p>
{% if operator_address %}
<p>Address: {{ operator_address }}</p>
{% endif %}
<p>
  You decide what you record about your clients and their matters, and you are responsible for it. We
  store it on your behalf and use it only to provide the service to you.
</p>

<h2 id="data">The data we process</h2>
<ul>
  <li><strong>Identity and contact:</strong> name, email, photo, city, office address and video link.</li>
  <li><strong>Professional:</strong> licence number, bio, practice areas, languages and working hours.</li>
  <li><strong>Financial:</strong> your fees and the payments that you record. We process no card data.</li>
  <li><strong>Your practice:</strong> clients, appointments, cases, hearings, deadlines and reports.</li>
  <li><strong>Technical:</strong> the name and system of your devices, access dates and IP address.</li>
</ul>
<p>
  We ask for no sensitive data. The notes of an appointment or a case can contain it, for example about
  health. If you unlock the app with your fingerprint or face, that data never leaves your phone.
</p>

<h2 id="purposes">What we use it for</h2>
<p>These purposes are necessary to provide the service:</p>
<ul>
  <li>To verify your licence, and to manage and protect your account.</li>
  <li>To publish your name, licence number, city, fee and free times in the directory.</li>
  <li>To book appointments and send notifications and email to you and your clients.</li>
  <li>To store your cases, calculate your income and handle your reports.</li>
</ul>
<p>
  These need your consent, which you give by entering or enabling them: publishing your photo, bio and
  office address, recording payments, and sharing your agenda with another calendar. We do not use your
  data for advertising.
</p>

<h2 id="sharing">Who we share it with</h2>
<p>
  Your profile is public in the directory. Each client receives the details of their appointment.
  Moderators see your account and your reports, but not your cases. We give data to an authority only
  when the law requires it.
</p>

<h2 id="limits">How to limit its use or disclosure</h2>
<p>
  In the app you can remove your photo, bio and address, pause bookings, turn off the calendar link and
  sign out any device. Doing so also withdraws your consent.
</p>

<h2 id="rights">Your ARCO rights</h2>
<ul>
  <li><strong>Access:</strong> download your data under Profile, Security and privacy.</li>
  <li><strong>Rectification:</strong> edit your profile.</li>
  <li><strong>Cancellation:</strong> ask under Profile for your account to be deleted. You are unlisted at once, and we erase your data 15 days later.</li>
  <li><strong>Objection:</strong> tell us which processing you object to, and why.</li>
</ul>
<p>
  You can also exercise them free of charge
  {% if privacy_email %}
  by writing to <a href="mailto:{{ privacy_email }}">{{ privacy_email }}</a>.
  {% else %}
  through the contact details of the <a href="{{ directory_url }}">directory</a>.
  {% endif %}
  Include your name, a way to reach you, proof of identity, the right that you exercise and the data
  that it concerns. We answer within 20 business days and, if the request applies, fulfill it within
  the next 15 business days. If you disagree, you can turn to the
  <span lang="es">Secretaría Anticorrupción y Buen Gobierno</span>.
</p>

<h2 id="changes">Changes to this notice</h2>
<p>We publish every change on this page, with its date. You can open it from the app at any time.</p>
{% endblock %}
