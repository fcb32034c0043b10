"""Generates the consultations and finished matters of the past year."""

from itertools import permutations
from random import Random

from dev_server.seed.outlines import CaseOutline
from foja.lawyers.catalogs import PracticeArea

# fmt: off
GIVEN_NAMES = [
    "Adriana", "Alejandro", "Araceli", "Beatriz", "Carlos", "Citlali", "Eduardo", "Esperanza",
    "Fernando", "Gabriela", "Gerardo", "Ignacio", "Juan Manuel", "Karla", "Leticia", "Lorena",
    "Marco Antonio", "Mariana", "Miguel", "Mónica", "Óscar", "Patricia", "Ramón", "Rocío",
    "Rodrigo", "Salvador", "Sofía", "Teresa", "Víctor", "Yolanda",
]
SURNAMES = [
    "Aguilar", "Álvarez", "Arellano", "Cervantes", "Chávez", "Contreras", "Domínguez", "Estrada",
    "Flores", "Fuentes", "Gutiérrez", "Jiménez", "Juárez", "Maldonado", "Medina", "Mendoza",
    "Navarro", "Ortega", "Pacheco", "Peña", "Ramírez", "Reyes", "Sandoval", "Valdés", "Vázquez",
]
# fmt: on
MATTERS = [
    ("Cálculo de liquidación", PracticeArea.LABOR, "La empresa pagó la diferencia."),
    ("Convenio laboral", PracticeArea.LABOR, "Convenio ratificado y cumplido."),
    ("Reparto de utilidades", PracticeArea.LABOR, "Se resolvió con una carta al patrón."),
    ("Divorcio de mutuo acuerdo", PracticeArea.FAMILY, "Se entregó el proyecto de convenio."),
    ("Régimen de convivencias", PracticeArea.FAMILY, "Las partes llegaron a un acuerdo."),
    ("Orientación sobre testamento", PracticeArea.ESTATES, "Se canalizó a la notaría."),
    ("Contrato de arrendamiento", PracticeArea.REAL_ESTATE, "Contrato revisado y firmado."),
    ("Semanas cotizadas", PracticeArea.SOCIAL_SECURITY, "Se presentó la aclaración."),
    ("Queja ante Profeco", PracticeArea.CONSUMER, "El proveedor devolvió el anticipo."),
]


def generate_closed_cases(random: Random) -> list[CaseOutline]:
    ages = range(2, 366, 2)
    surname_pairs = random.sample(list(permutations(SURNAMES, 2)), len(ages))
    outlines = []
    for age_days, surnames in zip(ages, surname_pairs, strict=True):
        title, practice_area, notes = random.choice(MATTERS)
        outline = CaseOutline(
            client=" ".join([random.choice(GIVEN_NAMES), *surnames]),
            title=title,
            age_days=age_days,
            is_closed=True,
            is_referral=random.random() < 0.4,
            practice_area=practice_area,
            notes=notes,
        )
        outlines.append(outline)
    return outlines
